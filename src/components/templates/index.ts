export * from './ListScreen';
export * from './ScreenFrame';
export * from './ScrollScreen';
