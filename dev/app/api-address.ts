/** Returns the address of the development API on `hostname`. `start-development.ts` sets the port. */
export function formatApiBaseUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
