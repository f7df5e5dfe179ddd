// Browsers have Intl.PluralRules, so their bundle leaves the polyfill out.
export {};
