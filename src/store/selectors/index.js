export * from './accountSelectors';
export * from './childSelectors';
export * from './deviceSelectors';
export * from './shootSelectors';
export * from './syncSelectors';
