import { acknowledge, readNotifications } from "../services/notifications.js";

export const list = ({ user, input }) => readNotifications(user, input);
export const ack = ({ user, params }) => acknowledge(user, params.id);
