import { buffer } from 'node:stream/consumers';
import { codesOnSheet } from './tags';

// Prints the codes of the sheet of tags that it is given on its standard input.
process.stdout.write((await codesOnSheet(await buffer(process.stdin))).join('\n'));
