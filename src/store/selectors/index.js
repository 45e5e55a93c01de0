export * from './accountSelectors';
export * from './childSelectors';
export * from './clockSelectors';
export * from './deviceSelectors';
export * from './paymentSelectors';
export * from './productionSelectors';
export * from './daySelectors';
export * from './syncSelectors';
