// A closed page can send nothing; an open one has the sync loop.
export {};
