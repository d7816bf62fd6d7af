import type { Transaction } from '@/database/database';
import type { LocalDate } from '@/domain/localDate';

export interface ScenarioContext {
  transaction: Transaction;
  now: Date;
  currentDate: LocalDate;
  createId: () => string;
}
