import { conflict, wrongStatus } from "../errors.js";
import { ProviderProfile } from "../models/ProviderProfile.js";
import { Rating } from "../models/Rating.js";
import { withOwnRequest } from "./requests.js";

export const rateJob = (user, rating) =>
	withOwnRequest(user, rating.requestId, async request => {
		if (!request.completedAt) throw wrongStatus(request);
		if (await Rating.findByPk(request.id)) {
			throw conflict("already_rated", "You have already rated this job.");
		}
		await ProviderProfile.increment(
			{ ratingSum: rating.stars, ratingCount: 1 },
			{ where: { userId: request.providerId } },
		);
		return Rating.create(rating);
	});
