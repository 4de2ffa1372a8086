import { Banner } from "../components/Banner.jsx";
import { Brand } from "../components/Brand.jsx";
import { Button } from "../components/Button.jsx";
import { Field } from "../components/Field.jsx";
import { Form } from "../components/Form.jsx";
import { Page } from "../components/Page.jsx";
import styles from "../css/Layout.module.css";
import { t } from "../locales/index.js";
import { signIn } from "../services/auth.js";

export const SignInPage = ({ ended }) => (
	<main className={styles.alone}>
		<Brand />
		<div className={styles.panel}>
			<Page title={t("signIn.title")} hint={t("signIn.hint")}>
				{ended && <Banner tone="amber">{t("signIn.ended")}</Banner>}
				<Form send={signIn}>
					{({ errors, sending }) => (
						<>
							<Field
								name="phone"
								type="tel"
								autoComplete="username"
								label={t("signIn.phone")}
								error={errors.phone}
							/>
							<Field
								name="password"
								type="password"
								autoComplete="current-password"
								label={t("signIn.password")}
								error={errors.password}
							/>
							<Button type="submit" variant="primary" busy={sending}>
								{t("signIn.title")}
							</Button>
						</>
					)}
				</Form>
			</Page>
		</div>
	</main>
);
