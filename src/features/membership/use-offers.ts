import { useEffect, useState } from 'react';
import type { Offer } from '@/core/domain/offer';
import { useAppStore } from '@/core/store/store-context';

interface OffersState {
  /** Undefined while loading, and empty if no plan is available. */
  offers?: Offer[];
  reloadOffers: () => void;
}

export function useOffers(): OffersState {
  const { membership } = useAppStore().services;
  const [offers, setOffers] = useState<Offer[]>();
  const isLoading = offers === undefined;

  useEffect(() => {
    if (isLoading) membership.getOffers().then(setOffers, () => setOffers([]));
  }, [membership, isLoading]);

  return { offers, reloadOffers: () => setOffers(undefined) };
}
