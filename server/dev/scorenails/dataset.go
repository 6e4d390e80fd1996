package main

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"image"
	"image/draw"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/disintegration/imaging"
)

type imageTransform func(image.Image) *image.NRGBA

// transformsByName derive new photos from a dataset, to show whether constants are fitted to its exact pixels.
var transformsByName = map[string]imageTransform{
	"none":   imaging.Clone,
	"mirror": imaging.FlipH,
	"rotate": imaging.Rotate90,
	"shrink": func(source image.Image) *image.NRGBA { return imaging.Fit(source, 480, 480, imaging.Linear) },
}

// sample is one photo of a dataset. The file at maskPath is optional.
type sample struct {
	group, photoPath, maskPath string
}

// listSamples reads manifest.csv in directory, whose first two columns are a photo's relative path and its group.
// Without that file, it lists the directory "images". The mask of a photo is masks/<base name>.png.
func listSamples(directory string) ([]sample, error) {
	newSample := func(group, photoPath string) sample {
		baseName := strings.TrimSuffix(filepath.Base(photoPath), filepath.Ext(photoPath))
		return sample{group, filepath.Join(directory, photoPath), filepath.Join(directory, "masks", baseName+".png")}
	}
	var samples []sample
	manifest, err := os.ReadFile(filepath.Join(directory, "manifest.csv"))
	if errors.Is(err, fs.ErrNotExist) {
		entries, err := os.ReadDir(filepath.Join(directory, "images"))
		for _, entry := range entries {
			samples = append(samples, newSample("all", filepath.Join("images", entry.Name())))
		}
		return samples, err
	}
	if err != nil {
		return nil, err
	}
	rows, err := csv.NewReader(bytes.NewReader(manifest)).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse manifest.csv: %w", err)
	}
	if len(rows) == 0 || len(rows[0]) < 2 {
		return nil, errors.New("manifest.csv needs a header row and two columns: file and group")
	}
	for _, row := range rows[1:] {
		samples = append(samples, newSample(row[1], row[0]))
	}
	return samples, nil
}

func (s sample) load(transform imageTransform) (*image.RGBA, []labelledNail, error) {
	photo, err := readImage(s.photoPath, transform)
	if err != nil {
		return nil, nil, err
	}
	mask, err := readImage(s.maskPath, transform)
	if errors.Is(err, fs.ErrNotExist) {
		return photo, nil, nil
	}
	if err != nil {
		return nil, nil, err
	}
	if mask.Rect != photo.Rect {
		return nil, nil, fmt.Errorf("mask %s has size %v, expected %v", s.maskPath, mask.Rect.Size(), photo.Rect.Size())
	}
	return photo, extractNails(mask), nil
}

func readImage(path string, transform imageTransform) (*image.RGBA, error) {
	decoded, err := imaging.Open(path, imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("read image %s: %w", path, err)
	}
	transformed := transform(decoded)
	converted := image.NewRGBA(transformed.Rect)
	draw.Draw(converted, converted.Rect, transformed, image.Point{}, draw.Src)
	return converted, nil
}
