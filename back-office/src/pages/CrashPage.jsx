import { Brand } from "../components/Brand.jsx";
import { Button } from "../components/Button.jsx";
import { Page } from "../components/Page.jsx";
import styles from "../css/Layout.module.css";
import { t } from "../locales/index.js";

export const CrashPage = () => (
	<main className={styles.alone}>
		<Brand />
		<div className={styles.panel}>
			<Page title={t("crash.title")} hint={t("crash.hint")}>
				<Button variant="primary" onClick={() => window.location.reload()}>
					{t("crash.action")}
				</Button>
			</Page>
		</div>
	</main>
);
