import express from "express";

export const jsonBody = express.json({ limit: "16kb" });

/** For a signature, which is made over the very bytes. */
export const rawBody = express.raw({ type: () => true, limit: "256kb" });
