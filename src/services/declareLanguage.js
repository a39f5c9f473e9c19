/** Tells the platform the interface's language. Phones go by the font instead. */
export const declareLanguage = () => {};
