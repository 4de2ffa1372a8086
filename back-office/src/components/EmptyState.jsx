import styles from "../css/States.module.css";

export const EmptyState = ({ icon: Icon, title, hint, action }) => (
	<div className={styles.empty}>
		<span className={styles.disc} data-tone="blue">
			<Icon aria-hidden />
		</span>
		<h2>{title}</h2>
		<p>{hint}</p>
		{action}
	</div>
);
