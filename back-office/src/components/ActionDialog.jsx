import { LIMITS } from "@roadside/rules";
import { useIsMutating } from "@tanstack/react-query";
import { useEffect, useId, useRef } from "react";
import styles from "../css/ActionDialog.module.css";
import { t } from "../locales/index.js";
import { post } from "../services/http.js";
import { Button, ButtonRow } from "./Button.jsx";
import { Field } from "./Field.jsx";
import { Form } from "./Form.jsx";

/**
 * Asks why, and posts the answer as `field` to `path`; `words` fill the action's texts. It
 * stays open until the server has answered. `onClose` gets the outcome in words, if it was done.
 */
export const ActionDialog = ({ action, onClose }) => {
	const { name, path, field = "reason", variant, words } = action;
	const dialog = useRef();
	const id = useId();
	const isSending = useIsMutating() > 0;
	useEffect(() => dialog.current.showModal(), []);

	const say = part => t(`actions.${name}.${part}`, words);
	const send = async values => {
		await post(`/operator${path}`, values);
		dialog.current?.close(say("done"));
	};

	return (
		<dialog
			ref={dialog}
			className={styles.dialog}
			aria-labelledby={`${id}-title`}
			aria-describedby={`${id}-effect`}
			onClose={() => onClose(dialog.current.returnValue)}
			onCancel={event => isSending && event.preventDefault()}
		>
			<h2 id={`${id}-title`}>{say("title")}</h2>
			<p id={`${id}-effect`} className={styles.effect}>
				{say("effect")}
			</p>
			<Form send={send}>
				{({ errors, sending }) => (
					<>
						<Field
							as="textarea"
							name={field}
							rows={3}
							required
							maxLength={LIMITS.note}
							label={t(`dialog.${field}`)}
							hint={say("audience")}
							error={errors[field]}
						/>
						<ButtonRow>
							<Button busy={sending} onClick={() => dialog.current.close()}>
								{t("dialog.back")}
							</Button>
							<Button type="submit" variant={variant ?? "primary"} busy={sending}>
								{say("name")}
							</Button>
						</ButtonRow>
					</>
				)}
			</Form>
		</dialog>
	);
};
