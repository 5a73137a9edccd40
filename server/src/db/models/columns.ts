import { DataTypes, type DataType, type Model } from 'sequelize';

/** A model whose instances have the attributes as properties. */
export type Row<
  Attributes extends object,
  Required extends keyof Attributes = keyof Attributes,
> = Model<Attributes, Pick<Attributes, Required> & Partial<Attributes>> &
  Attributes;

export const key = (type: DataType = DataTypes.UUID) => ({
  type,
  primaryKey: true,
});
