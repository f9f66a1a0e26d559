import { rememberedStore } from './rememberedStore';

const KEPT = 50;

// The phone holds open orders only, so it is here that a place outlives its order.
const usePlaces = rememberedStore('places', { reported: [] });

/** Where the user has raised orders, as `{ propertyId, location }`, the latest first. */
export const useReportedPlaces = () => usePlaces(({ reported }) => reported);

export function rememberPlace({ propertyId, location }) {
  const isOther = (place) => place.propertyId !== propertyId || place.location !== location;
  usePlaces.setState(({ reported }) => ({
    reported: [{ propertyId, location }, ...reported.filter(isOther)].slice(0, KEPT),
  }));
}
