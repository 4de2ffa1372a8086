import { IoCarOutline, IoConstructOutline, IoFileTrayOutline } from "react-icons/io5";
import { NavLink, Outlet, ScrollRestoration } from "react-router";
import styles from "../css/Layout.module.css";
import { useOnline } from "../hooks/useOnline.js";
import { t } from "../locales/index.js";
import { signOut } from "../services/auth.js";
import { ActionHost } from "./Actions.jsx";
import { Banner } from "./Banner.jsx";
import { Brand } from "./Brand.jsx";
import { Button } from "./Button.jsx";

const SECTIONS = {
	cases: IoFileTrayOutline,
	requests: IoCarOutline,
	providers: IoConstructOutline,
};

export const Layout = ({ operatorName }) => (
	<ActionHost>
		<header className={styles.header}>
			<div className={styles.bar}>
				<Brand />
				<nav className={styles.nav}>
					{Object.entries(SECTIONS).map(([name, Icon]) => (
						<NavLink key={name} to={`/${name}`}>
							<Icon aria-hidden />
							{t(`${name}.title`)}
						</NavLink>
					))}
				</nav>
				<div className={styles.account}>
					<span>{operatorName}</span>
					<Button onClick={signOut}>{t("app.signOut")}</Button>
				</div>
			</div>
		</header>
		<main className={styles.main}>
			<OfflineNotice />
			<Outlet />
		</main>
		<ScrollRestoration />
	</ActionHost>
);

const OfflineNotice = () => !useOnline() && <Banner>{t("app.offline")}</Banner>;
