// Command scorenails measures nail detection on a directory of photos and masks. docs/try-on.md defines the figures.
//
//	go run ./dev/scorenails [-verbose] [-transform NAME] [-renders DIRECTORY] DATASET_DIRECTORY
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"image"
	"log"
	"os"
	"path/filepath"

	"github.com/disintegration/imaging"

	"tenfold/dev/environment"
	"tenfold/internal/nail"
	"tenfold/internal/nailrender"
	"tenfold/internal/vision"
)

var (
	isVerbose       = flag.Bool("verbose", false, "also print a row for each photo")
	transformName   = flag.String("transform", "none", "change each photo and mask first: none, mirror, rotate or shrink")
	renderDirectory = flag.String("renders", "", "write a render of each photo to this directory")
	textureName     = flag.String("texture", "cherry", "the embedded texture of the renders")
)

func main() {
	flag.Parse()
	if err := scoreDataset(context.Background()); err != nil {
		log.Fatal(err)
	}
}

func scoreDataset(ctx context.Context) error {
	transform, isKnown := transformsByName[*transformName]
	if flag.NArg() != 1 || !isKnown {
		flag.Usage()
		return errors.New("expected the flags above, then one dataset directory")
	}
	samples, err := listSamples(flag.Arg(0))
	if err != nil {
		return err
	}
	detector, err := vision.NewDetector(environment.GetVisionConfig())
	if err != nil {
		return err
	}
	scores := report{}
	for _, current := range samples {
		photo, nails, err := current.load(transform)
		if err != nil {
			return err
		}
		boxes, err := detector.DetectNails(ctx, photo)
		if err != nil {
			return err
		}
		result := scorePhoto(boxes, nails)
		scores.add(current.group, result)
		if *isVerbose {
			scores.add(current.group+"/"+filepath.Base(current.photoPath), result)
		}
		if *renderDirectory != "" && len(boxes) > 0 {
			if err := writeRender(filepath.Join(*renderDirectory, filepath.Base(current.photoPath)), photo, boxes); err != nil {
				return err
			}
		}
	}
	return scores.write(os.Stdout)
}

func writeRender(path string, photo *image.RGBA, boxes []nail.Box) error {
	texture, err := readImage(environment.GetProjectPath("server", "internal", "tryon", "textures", *textureName+".png"), imaging.Clone)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return fmt.Errorf("create render directory: %w", err)
	}
	manicure := nailrender.Manicure{Texture: texture, Shape: nail.ShapeAlmond, Length: nail.LengthMedium}
	return imaging.Save(nailrender.RenderNails(photo, boxes, manicure), path)
}
