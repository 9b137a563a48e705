import { z } from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#@:[\]]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** A typed server address in its one spelling. Passwords and tokens cross a network only over HTTPS. */
export const serverAddressField = (allowCleartext: boolean): z.ZodType<string, string> =>
  z.string().transform((typed, context) => {
    const refuse = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const [, scheme, typedHost, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
    if (!typedHost) return refuse("Enter your company's server, such as patrol.example.com.");
    const host = typedHost.toLowerCase();
    const loopback = LOOPBACK.test(host);
    const protocol = scheme?.toLowerCase() ?? (loopback ? 'http' : 'https');
    if (protocol === 'http' && !loopback && !allowCleartext) {
      return refuse('The address must start with https://.');
    }
    const usualPort = port === (protocol === 'https' ? ':443' : ':80');
    return `${protocol}://${host}${usualPort ? '' : port}${path.replace(/\/+$/, '')}`;
  });
