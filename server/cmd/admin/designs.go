package main

import (
	"os"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenfold/internal/nail"
	"tenfold/internal/tryon"
)

func newAddDesignCommand() *cobra.Command {
	command := &cobra.Command{Use: "add-design TEXTURE_FILE", Short: "Add a design to the try-on catalogue", Args: cobra.ExactArgs(1)}
	name := command.Flags().String("name", "", "name that customers see")
	style := command.Flags().String("style", "", "solid, french, ombre, shimmer or art")
	shapeNames := command.Flags().StringSlice("shapes", []string{"square", "round", "almond", "coffin", "stiletto"}, "allowed shapes")
	command.RunE = withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
		texture, err := os.ReadFile(args[0])
		if err != nil {
			return err
		}
		newDesign := tryon.NewDesign{Name: *name, Style: *style, Texture: texture}
		for _, shapeName := range *shapeNames {
			newDesign.Shapes = append(newDesign.Shapes, nail.Shape(shapeName))
		}
		design, err := tryon.NewService(db, nil, nil).AddDesign(command.Context(), newDesign)
		if err != nil {
			return err
		}
		command.Printf("Added design %s with ID %s.\n", design.Name, design.ID)
		return nil
	})
	return command
}
