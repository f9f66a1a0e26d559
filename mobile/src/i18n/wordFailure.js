import { Refusal } from '@lanetend/rules';

function wordingOf(failure, t, locale) {
  if (failure instanceof Refusal) return failure.toBody(locale);
  switch (failure?.kind) {
    case 'refused':
      return failure;
    case 'local':
      return { message: t(`failures.${failure.code}`) };
    case 'unreachable':
    case 'foreign':
      return { message: t(`common.failure.${failure.kind}`) };
    default:
      return { message: t('common.failure.unexpected') };
  }
}

/** Anything thrown → `{ message, fields }`, fit to show. */
export default function wordFailure(failure, t, locale) {
  const { message, fields } = wordingOf(failure, t, locale);
  return { message, fields: fields ?? {} };
}
