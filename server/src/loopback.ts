/** Whether a host name or an address means this machine alone. */
export const isLoopback = (host: string) =>
  /^(localhost|(::ffff:)?127(\.\d+){3}|\[?::1\]?)$/i.test(host);
