import { DataTypes, Model } from "sequelize";

export const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const uuidKey = () => ({
	type: UUID,
	primaryKey: true,
	defaultValue: DataTypes.UUIDV4,
});

const unbound = [];

/** A model of a table that the migrations own. Usable once `bindModels` has run. */
export const defineModel = (tableName, columns) => {
	const model = class extends Model {};
	unbound.push({ model, tableName, columns });
	return model;
};

export const bindModels = sequelize => {
	for (const { model, tableName, columns } of unbound) {
		model.init(columns, { sequelize, tableName, modelName: tableName });
	}
};
