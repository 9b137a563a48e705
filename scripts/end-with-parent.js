// npm passes a signal only to the shell that runs a script, and Debian's shell then dies without
// passing it on. Loaded into the server, this stops it from living on and holding its port.
const parent = process.ppid;
setInterval(() => {
  if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
}, 200).unref();
