// A browser has no background location; its fixes reach the tracker through `startUpdates`.
export {};
