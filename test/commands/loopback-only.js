// Loaded into every Node process of a command under test: reports and refuses any connection beyond loopback.
import { Socket } from 'node:net';

const { connect } = Socket.prototype;

Socket.prototype.connect = function (...args) {
  const [first, second] = args.flat();
  const host = first?.host ?? (typeof second === 'string' ? second : 'localhost');
  if (first?.path || ['localhost', '127.0.0.1', '::1'].includes(host)) return connect.apply(this, args);
  console.error(`Refused a connection to ${host}`);
  process.nextTick(() => this.destroy(new Error(`Refused a connection to ${host}`)));
  return this;
};
