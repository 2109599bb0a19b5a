/** npm runs `npm start` in a shell. Debian's dies of a signal without passing it on to us. */
export function stopWithNpm() {
  if (process.env.npm_lifecycle_event !== 'start') return;
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || process.kill(process.pid), 200).unref();
}
