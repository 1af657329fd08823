/** The token is in the fragment, which browsers send neither to the server nor in a Referer header. */
export function getSetupUrl(publicUrl: string, setupToken: string): string {
  return `${publicUrl}/console/setup#token=${setupToken}`;
}

export function getDeletionRequestsUrl(publicUrl: string): string {
  return `${publicUrl}/console/deletion-requests`;
}
