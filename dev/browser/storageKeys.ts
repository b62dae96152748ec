export const DEVICE_KEY = "mantel.device";
export const DATABASE_KEY = "mantel.database";
