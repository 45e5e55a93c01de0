export * from './accountSelectors';
export * from './childSelectors';
export * from './deviceSelectors';
export * from './productionSelectors';
export * from './shootSelectors';
export * from './syncSelectors';
