import sax from 'sax';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';
import { lineKey, type Tree } from './records';
import { textPieces, type TextFile } from './text';

interface Element {
  children: Map<string, unknown[]>;
  text: string;
  line: number;
}

function valueOf({ children, text, line }: Element): Tree | string {
  if (children.size === 0) return text;
  if (text.trim()) children.set('', [text]);
  const entries = [...children].map(
    ([name, all]) => [name, all.length > 1 ? all : all[0]] as const,
  );
  return { ...Object.fromEntries(entries), [lineKey]: line };
}

/** The document as JSON would hold it, with prefixes such as `g:` dropped. */
export function parseXml(file: TextFile): unknown {
  const parser = sax.parser(true);
  const parents: Element[] = [];
  let open: Element = { children: new Map(), text: '', line: 1 };

  parser.onopentag = ({ attributes }) => {
    if (parents.push(open) > limits.nesting) {
      throw overLimit(`The nesting in ${file.name}`, limits.nesting, 'levels');
    }
    const own = Object.entries<unknown>(attributes).filter(([name]) => !name.startsWith('xml'));
    const children = new Map(own.map(([name, value]) => [name, [value]]));
    open = { children, text: '', line: parser.line + 1 };
  };
  parser.ontext = parser.oncdata = (text) => {
    open.text += text;
  };
  parser.onclosetag = (tag) => {
    const name = tag.slice(tag.indexOf(':') + 1);
    const value = valueOf(open);
    open = parents.pop() ?? open;
    const siblings = open.children.get(name);
    if (siblings) siblings.push(value);
    else open.children.set(name, [value]);
  };
  parser.onerror = ({ message }) => {
    throw new Refused(
      'unreadable-file',
      `${file.name}, line ${parser.line + 1}, is not valid XML: ${message.replace(/\.?\n.*/s, '')}.`,
    );
  };

  for (const piece of textPieces(file)) parser.write(piece);
  parser.close();
  return valueOf(open);
}
