/** Guards the ways out that only a browser has, until the returned function is called. `ask` is false to stay. */
export const guardPageExit: (ask: () => Promise<boolean>) => () => void = () => () => undefined;
