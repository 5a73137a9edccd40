declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that ends when the descriptor is closed. */
  export function tryLock(descriptor: number): boolean;
}
