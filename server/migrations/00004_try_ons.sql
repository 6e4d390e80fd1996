-- +goose Up
CREATE TABLE designs (
    id                    uuid PRIMARY KEY,
    name                  text NOT NULL,
    style                 text NOT NULL CHECK (style IN ('solid', 'french', 'ombre', 'shimmer', 'art')),
    shapes                jsonb NOT NULL CHECK (jsonb_array_length(shapes) > 0),
    embedded_texture_name text, -- A file in the server binary; NULL when design_textures holds the texture.
    created_at            timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON designs (lower(name));

CREATE TABLE design_textures (
    design_id uuid PRIMARY KEY REFERENCES designs,
    content   bytea NOT NULL
);

CREATE TABLE nail_detections (
    media_id   uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
    nail_boxes jsonb -- NULL when the photo shows no nail.
);

CREATE TABLE try_ons (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    source_media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    result_media_id uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
    design_id       uuid NOT NULL REFERENCES designs,
    shape           text NOT NULL,
    length          text NOT NULL,
    nail_boxes      jsonb NOT NULL,
    is_saved        boolean NOT NULL,
    expires_at      timestamptz, -- NULL while the try-on is saved or booked.
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON try_ons (user_id, created_at, id);
CREATE INDEX ON try_ons (source_media_id);

-- The IDs are the same in every database, and sort in catalogue order.
-- A stiletto tip is too narrow for the large motifs of Daisy and Sweetheart.
INSERT INTO designs (id, name, style, shapes, embedded_texture_name, created_at)
SELECT ('00000000-0000-4000-8000-' || lpad(position::text, 12, '0'))::uuid, name, style,
    CASE WHEN texture_name IN ('daisy', 'hearts')
        THEN '["square", "round", "almond", "coffin"]'::jsonb
        ELSE '["square", "round", "almond", "coffin", "stiletto"]'::jsonb
    END,
    texture_name, 'epoch'
FROM (VALUES
    (1, 'Peach Aura', 'ombre', 'aura'),
    (2, 'French', 'french', 'french'),
    (3, 'Tortoise', 'art', 'tortoise'),
    (4, 'Cat Eye', 'shimmer', 'cat-eye'),
    (5, 'Daisy', 'art', 'daisy'),
    (6, 'Cherry', 'solid', 'cherry'),
    (7, 'Glazed', 'shimmer', 'glazed'),
    (8, 'Midnight', 'art', 'midnight'),
    (9, 'Gold French', 'french', 'gold-french'),
    (10, 'Lilac Haze', 'ombre', 'lilac'),
    (11, 'Mocha', 'solid', 'mocha'),
    (12, 'Chrome', 'shimmer', 'chrome'),
    (13, 'Sweetheart', 'art', 'hearts'),
    (14, 'Milky', 'solid', 'milky'),
    (15, 'Red French', 'french', 'red-french'),
    (16, 'Marble', 'art', 'marble'),
    (17, 'Coral', 'solid', 'coral'),
    (18, 'Glitter Fade', 'shimmer', 'glitter-fade'),
    (19, 'Sky', 'solid', 'sky'),
    (20, 'Retro Swirl', 'art', 'swirl'),
    (21, 'Pink Ombré', 'ombre', 'pink-ombre'),
    (22, 'Butter', 'solid', 'butter'),
    (23, 'Polka Dot', 'art', 'polka'),
    (24, 'Onyx', 'solid', 'onyx')
) AS catalogue (position, name, style, texture_name);
