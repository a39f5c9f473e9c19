import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  AccountContext,
  ServicesContext,
  useObserved,
} from '../hooks/useServices';
import { CalmMotion, TextLanguage } from '../ui/appearance';
import { useUpkeep } from './useUpkeep';

const useReducedMotion = () => {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
};

const Providers = ({ services, children }) => {
  const { translator, session } = services;
  const account = useObserved(session.account);
  const language = useObserved(translator.language);
  const isCalm = useReducedMotion();
  useUpkeep(services, account, language);

  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <I18nextProvider i18n={translator.i18n}>
          <TextLanguage value={language}>
            <CalmMotion value={isCalm}>{children}</CalmMotion>
          </TextLanguage>
        </I18nextProvider>
      </AccountContext>
    </ServicesContext>
  );
};

export default Providers;
