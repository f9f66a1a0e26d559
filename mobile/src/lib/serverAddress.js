import { foldText } from '@lanetend/rules';

const ADDRESS = /^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/;

/**
 * The origin in an address as people type or paste it, or null. With no scheme it is HTTPS, so that
 * a password never travels in the clear unless somebody asked for that.
 */
export function originOf(typed) {
  const match = ADDRESS.exec(foldText(typed).replaceAll('。', '.'));
  return match && `${match[1] ?? 'https://'}${match[2]}`;
}
