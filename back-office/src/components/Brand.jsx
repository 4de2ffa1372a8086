import styles from "../css/Layout.module.css";
import { t } from "../locales/index.js";

export const Brand = () => (
	<p className={styles.brand}>
		<img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width="36" height="36" />
		<strong>{t("app.name")}</strong>
		<span>{t("app.office")}</span>
	</p>
);
