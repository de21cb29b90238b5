export * from './appointments';
export * from './auth';
export * from './cases';
export * from './common';
export * from './entries';
export * from './organisation';
export * from './sync';
export * from './today';
