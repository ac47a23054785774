-- Empty until the next `server:load`. A code is in the 13 digits that `parseBarcode` gives.
CREATE TABLE food_barcodes (
  code text COLLATE "C" PRIMARY KEY,
  standing integer NOT NULL,
  portion integer NOT NULL -- the index of the one that suits this pack
);
