import type {Billing} from '@/adapters/billing/Billing';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class PremiumService {
  constructor(
    private readonly firebase: FirebaseClient,
    private readonly billing: Billing,
  ) {}
}
