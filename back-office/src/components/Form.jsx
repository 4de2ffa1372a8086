import { useMutation } from "@tanstack/react-query";
import styles from "../css/Field.module.css";
import { Banner } from "./Banner.jsx";

/**
 * Gives its fields' values to `send`. The server judges them: `children` is called with
 * `{ errors, sending }`, where `errors` maps a field's name to its message.
 */
export const Form = ({ send, children }) => {
	const { mutate, error, isPending } = useMutation({ mutationFn: send, gcTime: 0 });
	const submit = event => {
		event.preventDefault();
		mutate(Object.fromEntries(new FormData(event.currentTarget)));
	};
	return (
		<form noValidate className={styles.form} onSubmit={submit}>
			{error && !error.fields && <Banner>{error.message}</Banner>}
			{children({ errors: error?.fields ?? {}, sending: isPending })}
		</form>
	);
};
