export * from './best-outdoor-window';
export * from './windows-verdict';
