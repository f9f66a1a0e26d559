import { field, foldText, LIMITS } from '@lanetend/rules';
import * as z from 'zod';

/** An optional filter that takes values joined by commas. */
export const commaList = (member) =>
  z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(member))
    .optional()
    .describe(
      `One or more, joined by commas${member.options ? `: ${member.options.join(', ')}` : ''}`,
    );

/** An optional search, folded as the stored text is. */
export const searchText = field
  .optionalText(LIMITS.search)
  .overwrite((text) => text && foldText(text));

export const propertyQuery = z.object({ propertyId: field.id.optional() });
