import { LIMITS } from "@roadside/rules";
import { useEffect, useRef } from "react";
import styles from "../css/Field.module.css";
import { useFilters } from "../hooks/useFilters.js";
import { t } from "../locales/index.js";
import { Button } from "./Button.jsx";
import { Field } from "./Field.jsx";

/** A choice `{ name, label, states }` and, with `searchLabel`, a search box. */
export const Filters = ({ choice: { name, label, states }, searchLabel }) => {
	const { filters, change } = useFilters();
	const form = useRef();
	const { search = "" } = filters;

	// The address can change by itself, as with Back.
	useEffect(() => {
		if (searchLabel) form.current.elements.search.value = search;
	}, [search, searchLabel]);

	const apply = event => {
		event.preventDefault();
		change(Object.fromEntries(new FormData(form.current)));
	};

	return (
		<form ref={form} className={styles.filters} role="search" onSubmit={apply}>
			<Field
				as="select"
				name={name}
				label={label}
				value={filters[name] ?? ""}
				onChange={apply}
			>
				<option value="">{t("list.all")}</option>
				{states.map(state => (
					<option key={state} value={state}>
						{t(`state.${state}`)}
					</option>
				))}
			</Field>
			{searchLabel && (
				<div className={styles.search}>
					<Field
						type="search"
						name="search"
						label={searchLabel}
						maxLength={LIMITS.name}
						autoComplete="off"
					/>
					<Button type="submit" variant="primary">
						{t("list.search")}
					</Button>
				</div>
			)}
		</form>
	);
};
