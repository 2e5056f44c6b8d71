import { PlanSchema, type NewPlan, type Plan } from '@/utils/plans/plan';
import type { Vault } from '../storage/vault';
import { LinkedRecords } from './linkedRecords';

export class Plans extends LinkedRecords<Plan, NewPlan> {
  constructor(vault: Vault) {
    super(vault, vault.plans, PlanSchema);
  }
}
