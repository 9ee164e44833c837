export type AccountStatus = 'loading' | 'signedOut' | 'firstSync' | 'signedIn';

export function useAccountStatus(): AccountStatus {
  return 'signedIn';
}
