import { LIMITS } from "#rules";
import { inTransaction } from "../config/database.js";
import { conflict, notFound } from "../errors.js";
import { isVehicleOnOpenRequest } from "../models/ServiceRequest.js";
import { Vehicle } from "../models/Vehicle.js";

export const vehicleDetails = ({ type, make, model, plate, colour, year }) => ({
	type,
	make,
	model,
	plate,
	colour,
	year,
});

const present = vehicle => ({ id: vehicle.id, ...vehicleDetails(vehicle) });

const ownedBy = user => ({ ownerId: user.id, deletedAt: null });

export const findOwnVehicle = async (user, id, lock) => {
	const vehicle = await Vehicle.findOne({ where: { id, ...ownedBy(user) }, lock });
	if (!vehicle) throw notFound("vehicle");
	return vehicle;
};

export const listVehicles = async user => {
	const vehicles = await Vehicle.findAll({ where: ownedBy(user), order: ["createdAt"] });
	return { items: vehicles.map(present), nextCursor: null };
};

export const addVehicle = async (user, details) => {
	if ((await Vehicle.count({ where: ownedBy(user) })) >= LIMITS.pageSize) {
		throw conflict(
			"too_many_vehicles",
			`An account holds at most ${LIMITS.pageSize} vehicles.`,
		);
	}
	return present(await Vehicle.create({ ...details, ownerId: user.id }));
};

export const changeVehicle = async (user, id, changes) => {
	const vehicle = await findOwnVehicle(user, id);
	return present(await vehicle.update(changes));
};

export const removeVehicle = (user, id) =>
	inTransaction(async () => {
		const vehicle = await findOwnVehicle(user, id, "NO KEY UPDATE");
		if (await isVehicleOnOpenRequest(vehicle)) {
			throw conflict("vehicle_in_use", "This vehicle is on an open request.");
		}
		await vehicle.update({ deletedAt: new Date() });
	});
