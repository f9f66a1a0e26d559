import { SECOND } from '@lanetend/rules';
import { useEffect, useState } from 'react';

import {
  catalogueWithoutPinyin,
  prepareCatalogue,
  preparedCatalogue,
} from '../../utils/properties/catalogue';

/** On a poor connection a browser waits this long for the dictionary, then lists names without it. */
const PATIENCE = 1.5 * SECOND;

/** The catalogue of `properties`, which is undefined for as long as it is being prepared. */
export default function useCatalogue(properties) {
  const [latest, setLatest] = useState(() => preparedCatalogue(properties));

  useEffect(() => {
    let wanted = true;
    const show = (catalogue) => wanted && setLatest(catalogue);
    const makeDo = () => show(catalogueWithoutPinyin(properties));
    const timer = setTimeout(makeDo, PATIENCE);
    prepareCatalogue(properties)
      .then(show, makeDo)
      .finally(() => clearTimeout(timer));
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [properties]);

  return latest;
}
