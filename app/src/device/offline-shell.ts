export function keepShellOffline(): void {
  // A phone app has its code and illustrations with it.
}
