import { isOpen } from '@lanetend/rules';
import { useMemo } from 'react';

import { getI18n } from '../i18n';
import { oncePerObject } from '../utils/oncePerObject';
import { prepareCatalogue } from '../utils/properties/catalogue';
import { labelsOf } from '../utils/properties/labels';
import { announce } from './noticeStore';
import { rememberedStore } from './rememberedStore';
import { useWork } from './workStore';

const RECENT_KEPT = 5;

// `chosen` is `{ id, name }`: the name outlives the property, to say which one was taken away.
const useChoice = rememberedStore('property', { chosen: null, recentIds: [] });

const byId = oncePerObject((properties) => new Map(properties.map((each) => [each.id, each])));

const soleOf = (properties) => (properties.length === 1 ? properties[0] : null);

function countOpen(properties, orders) {
  const counts = new Map([[null, 0]]);
  for (const { id } of properties) counts.set(id, 0);
  for (const order of orders) {
    if (!isOpen(order) || !counts.has(order.propertyId)) continue;
    for (const id of [null, order.propertyId]) counts.set(id, counts.get(id) + 1);
  }
  return counts;
}

export const useProperties = () => useWork(({ properties }) => properties);

export function usePropertyLabel(id) {
  const remembered = useChoice(({ chosen }) => (chosen?.id === id ? chosen?.name : undefined));
  const label = useWork(({ properties }) => (id ? labelsOf(properties).get(id) : undefined));
  return label ?? remembered;
}

/** A `Map` of how many orders are open in each of the user's properties and, under null, in all. */
export function useOpenCounts() {
  const properties = useProperties();
  const orders = useWork((work) => work.orders);
  return useMemo(() => countOpen(properties, orders), [orders, properties]);
}

export const useRecentPropertyIds = () => useChoice(({ recentIds }) => recentIds);

/** The filter of every tab: null for all properties, and the sole one for a user who has one. */
export function useChosenPropertyId() {
  const soleId = useWork(({ properties }) => soleOf(properties)?.id);
  const chosenId = useChoice(({ chosen }) => chosen?.id);
  return soleId ?? chosenId ?? null;
}

/** Puts a property first among the recent choices, and leaves the filter alone. */
export function noteRecentProperty(id) {
  useChoice.setState(({ recentIds }) => ({
    recentIds: [...new Set([id, ...recentIds])].slice(0, RECENT_KEPT),
  }));
}

export function chooseProperty(id) {
  const property = byId(useWork.getState().properties).get(id);
  useChoice.setState({ chosen: property ? { id, name: property.name } : null });
}

function fallBackIfTaken({ properties }, before) {
  const shown = useChoice.getState().chosen ?? soleOf(before.properties);
  if (!shown || byId(properties).has(shown.id)) return;

  const { t } = getI18n();
  const name = labelsOf(before.properties).get(shown.id) ?? shown.name;
  const instead = soleOf(properties)?.name ?? t('vocabulary.allProperties');
  chooseProperty(null);
  announce({
    tone: 'warning',
    title: t('properties.taken', { name }),
    body: properties.length > 0 ? t('properties.instead', { name: instead }) : t('properties.ask'),
  });
}

/** A session service: has the chosen property read first, and lets go of it if it is taken away. */
export function watchChosenProperty({ refresher }) {
  const putFirst = ({ chosen }) => {
    refresher.firstPropertyId = chosen?.id ?? null;
  };
  putFirst(useChoice.getState());
  const stoppers = [
    useChoice.subscribe(putFirst),
    // The list on disk can be missing or older than the choice, so only the server's word counts.
    useWork.subscribe((work, before) => {
      const heard =
        work.properties !== before.properties || work.refreshedAt !== before.refreshedAt;
      if (heard) fallBackIfTaken(work, before);
    }),
  ];
  return () => stoppers.forEach((stop) => stop());
}

/** A session service: sorts and indexes the names ahead of time, so that the picker opens at once. */
export function keepPickerReady() {
  // The picker tries again when it opens, and can do without.
  const prepare = ({ properties }) => Promise.allSettled([prepareCatalogue(properties)]);
  prepare(useWork.getState());
  return useWork.subscribe(
    (work, before) => work.properties !== before.properties && prepare(work),
  );
}
