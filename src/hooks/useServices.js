import { createContext, useContext, useSyncExternalStore } from 'react';

export const ServicesContext = createContext(null);
export const AccountContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

/** The signed-in learner's services. Only screens behind sign-in may call it. */
export const useAccount = () => useContext(AccountContext);

const whole = value => value;

/** An observable's value, or the part of it that `select` gives. */
export const useObserved = (observable, select = whole) =>
  useSyncExternalStore(observable.subscribe, () => select(observable.get()));
