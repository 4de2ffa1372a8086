import { Link } from "react-router";
import styles from "../css/Button.module.css";

/**
 * `variant` is "primary", "secondary" or "danger"; with `to` it is a link. A busy button
 * ignores presses but, unlike a disabled one, keeps the keyboard's focus.
 */
export const Button = ({ variant = "secondary", to, busy, onClick, ...props }) => {
	const className = styles[variant];
	if (to) return <Link className={className} to={to} {...props} />;
	return (
		<button
			type="button"
			className={className}
			aria-disabled={busy}
			onClick={busy ? event => event.preventDefault() : onClick}
			{...props}
		/>
	);
};

export const ButtonRow = props => <div className={styles.row} {...props} />;
