import { expect, test } from 'vitest';

import { officeForThisFile } from '../api/test-office.js';

const { office } = await officeForThisFile();

test.each(['园', 'W', '𠮷'])(
  'a name of 100 × %s is kept whole, and a longer one refused',
  async (character) => {
    const name = character.repeat(100);
    const { id } = await office.addProperty({ name });
    const longer = { name: name + character };
    const refusal = { body: { fields: { name: expect.stringContaining('100') } } };
    await expect(office.addProperty(longer)).rejects.toMatchObject(refusal);
    await expect(office.admin.patch(`/admin/properties/${id}`, longer)).rejects.toMatchObject(
      refusal,
    );

    const { items } = await office.admin.get('/properties');
    expect(items.filter((property) => property.name.startsWith(name))).toMatchObject([
      { id, name },
    ]);
  },
);
