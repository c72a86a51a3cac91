import { createContext, runInContext } from 'node:vm';

/**
 * A stand-in for a tablet's UI thread. As there, a worklet is rebuilt from its source text and what
 * it captured, and any other function that it calls throws. `hosts` are shared by both threads.
 */
export function createUiRuntime(globals) {
  const context = createContext(globals);
  const hosts = new WeakSet();

  function carry(value) {
    if (Object(value) !== value || hosts.has(value) || value.__typename__) return value;
    if (Array.isArray(value)) return value.map(carry);
    if (typeof value === 'object')
      return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, carry(part)]));
    if (value.__initData) {
      const self = { __closure: carry(value.__closure) };
      return runInContext(`(${value.__initData.code})`, context).bind(self);
    }
    const refuse = () => {
      throw new Error(`${value.name} is not a worklet`);
    };
    return Object.assign(refuse, { onJsThread: value });
  }

  return {
    carry,
    share(host) {
      hosts.add(host);
      return host;
    },
  };
}
