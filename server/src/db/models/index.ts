import type { Sequelize } from 'sequelize';
import { defineAccountModels } from './accounts';
import { defineAssistantModels } from './assistant';
import { defineLedgerModels } from './ledger';

export const defineModels = (sequelize: Sequelize) => ({
  ...defineAccountModels(sequelize),
  ...defineLedgerModels(sequelize),
  ...defineAssistantModels(sequelize),
});
