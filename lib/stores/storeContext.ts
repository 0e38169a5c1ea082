import type { Repository } from '@/lib/db/repository';
import type { Services } from '@/lib/services/services';

/** What every store factory receives, besides the other stores that it names. */
export interface StoreContext {
  services: Services;
  repository: Repository;
}

export function getNowIso({ clock }: Services): string {
  return new Date(clock.getNowMs()).toISOString();
}
