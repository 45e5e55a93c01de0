// Every function exported here becomes a method of `useActions()`: see createActions.
export * from './bookingActions';
export * from './budgetActions';
export * from './clockActions';
export * from './contactActions';
export * from './expenseActions';
export * from './fileActions';
export * from './followUpActions';
export * from './importActions';
export * from './paycheckActions';
export * from './paymentActions';
export * from './productionActions';
export * from './profileActions';
export * from './recordActions';
export * from './shootActions';
export * from './zoneActions';
