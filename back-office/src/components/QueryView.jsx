import styles from "../css/States.module.css";
import { useOnline } from "../hooks/useOnline.js";
import { t } from "../locales/index.js";
import { Banner } from "./Banner.jsx";
import { Button } from "./Button.jsx";

// Asking again would get the same answer.
const FINAL_STATUSES = [403, 404, 422];

/** Calls `children` with the query's data. A failed refresh keeps it, under the failure. */
export const QueryView = ({ query, children }) => {
	const { data, error, isPending, isFetching, refetch } = query;
	const isToldOffline = !useOnline() && data;
	const retry = (
		<Button busy={isFetching} onClick={() => refetch()}>
			{t("app.retry")}
		</Button>
	);
	return (
		<>
			{error && !isToldOffline && (
				<Banner action={!FINAL_STATUSES.includes(error.status) && retry}>
					{error.message}
				</Banner>
			)}
			{isPending && (
				<div className={styles.loading} role="progressbar" aria-label={t("app.loading")}>
					<div />
					<div />
					<div />
				</div>
			)}
			{data && children(data)}
		</>
	);
};
